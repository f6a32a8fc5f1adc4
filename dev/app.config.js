const { expo } = require('../app.json');

// Config plugins and native settings apply only to native builds, which use the root project.
const { plugins, ios, android, icon, ...sharedConfig } = expo;

module.exports = { ...sharedConfig, platforms: [...expo.platforms, 'web'] };
