const { prepareDatabase, requireChromiumPath, requireVirtualEnvironment } = require('./setup');

requireVirtualEnvironment();
requireChromiumPath();
prepareDatabase('test');
