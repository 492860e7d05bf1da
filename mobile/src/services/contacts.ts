import { Contact, requestPermissionsAsync } from 'expo-contacts'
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
    const contact = await Contact.presentPicker()
    if (!contact) return 'cancelled'
    const numbers = (await contact.getPhones()).flatMap(
        ({ number }) => number ?? [],
    )
    const number = numbers.find(isKoreanMobile) ?? numbers[0]
    if (!number) return 'noNumber'
    await SMS.sendSMSAsync(number, message)
    return 'composed'
}
