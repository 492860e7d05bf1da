const FRAME_ID = 'print-frame'

/** expo-print ignores its HTML on the web, so the page is printed from a frame of its own. */
export function printPage(html: string): Promise<void> {
    document.getElementById(FRAME_ID)?.remove()
    const frame = document.createElement('iframe')
    frame.id = FRAME_ID
    frame.ariaHidden = 'true'
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0'
    frame.srcdoc = html
    return new Promise((resolve) => {
        frame.onload = () => {
            frame.contentWindow?.print()
            resolve()
        }
        document.body.append(frame)
    })
}

/** A browser's print dialog saves a PDF, under the page's title. */
export const sharePdf: (html: string, name: string) => Promise<void> = printPage
