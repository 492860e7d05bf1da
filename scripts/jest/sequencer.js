const { default: Sequencer } = require('@jest/test-sequencer')

/** One phone test goes first and the others last, so that React Native is compiled once and not by every worker. */
module.exports = class extends Sequencer {
    async sort(tests) {
        const sorted = await super.sort(tests)
        const onPhone = sorted.filter(({ path }) => path.includes('/mobile/'))
        return [
            ...onPhone.slice(0, 1),
            ...sorted.filter((test) => !onPhone.includes(test)),
            ...onPhone.slice(1),
        ]
    }
}
