import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from './Button'

const PAGE = 20

interface PagedProps<Item> {
    readonly items: readonly Item[]
    /** How many are shown before the first "Show more". */
    readonly first?: number
    readonly children: (item: Item) => ReactNode
}

/** Keeps one long list from burying the sections that follow it. */
export function Paged<Item>({
    items,
    first = PAGE,
    children,
}: PagedProps<Item>): ReactNode {
    const { t } = useTranslation()
    const [shown, setShown] = useState(first)
    return (
        <>
            {items.slice(0, shown).map(children)}
            {items.length > shown && (
                <Button
                    onPress={() => {
                        setShown(shown + PAGE)
                    }}
                >
                    {t('common.showHidden', { hidden: items.length - shown })}
                </Button>
            )}
        </>
    )
}
