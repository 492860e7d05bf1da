// What is more likely a slip than meant. The forms ask before they save it.
import type { Store } from '../contract/stores'

/** From Marado to the armistice line, and from Baengnyeongdo to Dokdo. */
export const isInKorea = ({ lat, lng }: Pick<Store, 'lat' | 'lng'>): boolean =>
    lat >= 33 && lat <= 38.7 && lng >= 124.5 && lng <= 132

const comparable = (name: string): string =>
    name.toLowerCase().replace(/\s/g, '')

export const isSameName = (
    a: { readonly name: string },
    b: { readonly name: string },
): boolean => comparable(a.name) === comparable(b.name)

type Business = Pick<Store, 'name' | 'bizRegNo'>

export const isSameBusiness = (a: Business, b: Business): boolean =>
    isSameName(a, b) && a.bizRegNo === b.bizRegNo
