import {
    presentContactPickerAsync,
    requestPermissionsAsync,
} from 'expo-contacts/legacy'
import * as SMS from 'expo-sms'

export type TextOutcome =
    'composed' | 'cancelled' | 'refused' | 'noNumber' | 'noSms'

const isKoreanMobile = (number: string): boolean =>
    /^(820?|0)1/.test(number.replace(/\D/g, ''))

/**
 * Has the user pick one contact, and opens the SMS composer to them. The number stays on the phone.
 * Null where there are no contacts to pick from.
 */
export const textContact:
    ((message: string) => Promise<TextOutcome>) | null = async (message) => {
    if (!(await SMS.isAvailableAsync())) return 'noSms'
    if (!(await requestPermissionsAsync()).granted) return 'refused'
    // The newer picker gives only an id, which cannot be looked up under iOS's limited access.
    const contact = await presentContactPickerAsync()
    if (!contact) return 'cancelled'
    const numbers = (contact.phoneNumbers ?? []).flatMap(
        ({ number }) => number ?? [],
    )
    const number = numbers.find(isKoreanMobile) ?? numbers[0]
    if (!number) return 'noNumber'
    await SMS.sendSMSAsync(number, message)
    return 'composed'
}
