module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, where it cannot serve import().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
