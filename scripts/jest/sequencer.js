const { default: Sequencer } = require('@jest/test-sequencer')

/** One screen test of each phone goes first and the others last, so that the app is compiled once and not by every worker. */
module.exports = class extends Sequencer {
    async sort(tests) {
        const sorted = await super.sort(tests)
        const onPhone = sorted.filter(({ path }) => path.includes('/mobile/'))
        const screens = onPhone.filter(({ path }) => path.includes('/screens/'))
        const first = screens.filter(
            (test) =>
                test ===
                screens.find(({ context }) => context === test.context),
        )
        return [
            ...first,
            ...sorted.filter((test) => !onPhone.includes(test)),
            ...onPhone.filter((test) => !first.includes(test)),
        ]
    }
}
