import { languages } from '@staff/core/i18n/language'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { RadioButton } from 'react-native-paper'
import type { Choice } from '@/components/Chips'
import { Fact } from '@/components/Fact'
import { Screen } from '@/components/Screen'
import { SectionTitle } from '@/components/SectionTitle'
import { usePreferences, type Preferences } from '@/state/preferences'
import { version } from '../../../package.json'

interface SettingProps<Name extends keyof Preferences> {
    readonly name: Name
    readonly title: string
    readonly choices: readonly Choice<Preferences[Name]>[]
}

function Setting<Name extends keyof Preferences>({
    name,
    title,
    choices,
}: SettingProps<Name>): ReactNode {
    const chosen = usePreferences((preferences) => preferences[name])
    return (
        <View role="radiogroup" aria-label={title}>
            <SectionTitle title={title} />
            {choices.map(({ value, label }) => (
                <RadioButton.Item
                    key={value}
                    value={value}
                    label={label}
                    status={value === chosen ? 'checked' : 'unchecked'}
                    onPress={() => {
                        usePreferences.setState({ [name]: value })
                    }}
                />
            ))}
        </View>
    )
}

export function SettingsScreen(): ReactNode {
    const { t } = useTranslation()
    return (
        <Screen title={t('nav.settings')}>
            <Setting
                name="language"
                title={t('settings.language')}
                choices={(['auto', ...languages] as const).map((value) => ({
                    value,
                    label: t(`settings.languages.${value}`),
                }))}
            />
            <Setting
                name="theme"
                title={t('settings.theme')}
                choices={(['auto', 'light', 'dark'] as const).map((value) => ({
                    value,
                    label: t(`settings.themes.${value}`),
                }))}
            />
            <SectionTitle title={t('common.appName')} />
            <Fact label={t('settings.version')} value={version} />
        </Screen>
    )
}
