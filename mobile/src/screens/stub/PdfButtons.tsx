import type { WholeStub } from '@staff/core/contract/payStub'
import type { Language } from '@staff/core/i18n/language'
import { statementFileName, statementPage } from '@staff/core/pay/statementPage'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { useTask } from '@/api/useTask'
import { layout } from '@/components/layout'
import { useLanguage } from '@/i18n/language'
import { sharePdf } from '@/services/print'

interface PdfButtonsProps {
    readonly stub: WholeStub
}

/** In the app's language or the other one, since an office may want what its worker cannot read. */
export function PdfButtons({ stub }: PdfButtonsProps): ReactNode {
    const { t } = useTranslation()
    const task = useTask()
    const own = useLanguage()
    const other = own === 'ko' ? 'en' : 'ko'
    const exportIn = (language: Language) => (): void => {
        task.start(() =>
            sharePdf(
                statementPage(stub, language),
                `${statementFileName(stub.statement, language)}.pdf`,
            ),
        )
    }
    return (
        <View style={layout.wrap}>
            <Button disabled={task.pending} onPress={exportIn(other)}>
                {t(`stub.pdfIn.${other}`)}
            </Button>
            <Button
                mode="contained"
                icon="file-pdf-box"
                accessibilityLabel={t('stub.savePdf')}
                loading={task.pending}
                disabled={task.pending}
                style={styles.main}
                onPress={exportIn(own)}
            >
                {t('stub.savePdf')}
            </Button>
        </View>
    )
}

const styles = StyleSheet.create({ main: { flexGrow: 1 } })
