require('../lighterJit.cjs')
const vm = require('node:vm')
const { TestEnvironment } = require('jest-environment-node')

// Jest makes its sandbox with no argument, and there every read of a global calls into C++.
const { createContext } = vm
vm.createContext = (sandbox = vm.constants.DONT_CONTEXTIFY, options) =>
    createContext(sandbox, options)

module.exports = TestEnvironment
