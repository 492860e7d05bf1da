const { projects } = require('../jest.config')

module.exports = {
    ...projects.find((project) => project.displayName === 'server'),
    displayName: 'browser',
    rootDir: '..',
    roots: ['<rootDir>/e2e'],
    testTimeout: 180_000,
    // Each worker runs a browser and a server.
    maxWorkers: 4,
}
