const SOURCE_DIRECTORIES = [
  'components',
  'constants',
  'domain',
  'navigation',
  'providers',
  'redux',
  'screens',
  'services',
  'translations',
];

const alias = Object.fromEntries(
  SOURCE_DIRECTORIES.map(name => [`@${name}`, `./src/${name}`]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [['module-resolver', {cwd: __dirname, alias}]],
};
