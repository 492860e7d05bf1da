import { File } from 'expo-file-system'
import { printAsync, printToFileAsync } from 'expo-print'
import { z } from 'zod'
import { shareFile } from './files'

const A4_POINTS = { width: 595, height: 842 }

/** How iOS reports that the user closed the print sheet. */
const PrintCancelled = z.object({ code: z.literal('ERR_PRINT_INCOMPLETE') })

export const printPage = (html: string): Promise<void> =>
    printAsync({ html, ...A4_POINTS }).catch((error: unknown) => {
        if (!PrintCancelled.safeParse(error).success) throw error
    })

export async function sharePdf(html: string, name: string): Promise<void> {
    const pdf = new File((await printToFileAsync({ html, ...A4_POINTS })).uri)
    const bytes = await pdf.bytes()
    pdf.delete()
    await shareFile({ name, type: 'application/pdf', bytes })
}
