const path = require('node:path');
const appConfig = require('../tailwind.config');

// NativeWind runs the Tailwind CLI in the project root, which for the preview is this directory.
module.exports = {
  ...appConfig,
  content: appConfig.content.files.map((pattern) => path.join(__dirname, '..', pattern)),
};
