const { androidFiles } = require('./android');
const { coverFiles } = require('./covers');
const { iosFiles } = require('./ios');

/** Every file that is made from the app's drawings, as [path, contents or their promise]. */
const artFiles = () => [...coverFiles(), ...androidFiles(), ...iosFiles()];

module.exports = { artFiles };
