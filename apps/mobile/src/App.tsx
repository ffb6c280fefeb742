import { ContributionsContext } from './contributions';
import { areas } from './navigation/areas';

export const App = () => <ContributionsContext value={areas} />;
