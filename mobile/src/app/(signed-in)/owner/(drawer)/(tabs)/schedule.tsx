import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/Screen'

export default function Tab(): ReactNode {
    const { t } = useTranslation()
    return <Screen kind="tab" title={t('nav.schedule')} />
}
