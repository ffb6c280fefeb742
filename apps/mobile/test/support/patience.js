// A first render compiles its modules, which takes longer than the default second on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 30_000 });
