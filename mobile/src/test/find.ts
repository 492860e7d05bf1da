// Whether an element is hidden is slow to work out, so it is asked only until one is found that shows.
import {
    isHiddenFromAccessibility,
    screen,
    within,
} from '@testing-library/react-native'

export type Element = typeof screen.root
type Name = string | RegExp

const HIDDEN_TOO = { includeHiddenElements: true }

const lastShown = (elements: Element[]): Element | undefined =>
    elements.findLast((element) => !isHiddenFromAccessibility(element))

export const lastWithText = (
    text: Name,
    area: ReturnType<typeof within> = screen,
): Element | undefined => lastShown(area.queryAllByText(text, HIDDEN_TOO))

export const lastWithLabel = (
    label: Name,
    area: ReturnType<typeof within> = screen,
): Element | undefined => lastShown(area.queryAllByLabelText(label, HIDDEN_TOO))

export const lastEnabledButton = (name: Name): Element | undefined =>
    screen
        .queryAllByRole('button', { ...HIDDEN_TOO, disabled: false })
        .findLast((button) => {
            const inside = within(button)
            return lastWithLabel(name, inside) ?? lastWithText(name, inside)
        })
