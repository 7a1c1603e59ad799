const { name, slug, version, scheme } = require('../app.json').expo;

// The native settings and plugins belong to the root project, which builds the app.
module.exports = { name, slug, version, scheme };
