// Lets a Node script require the app's plain modules, which Metro would compile.
require('@babel/register')({
  babelrc: false,
  configFile: false,
  only: [/[\\/](src|dev|test)[\\/]/],
  ignore: [/node_modules/],
  plugins: ['@babel/plugin-transform-modules-commonjs'],
});
