import type { NewStore } from '@staff/core/contract/stores'
import type { ComponentType } from 'react'
import type { z } from 'zod'
import type { ApiForm } from '@/api/useApiForm'

export type StoreForm = ApiForm<z.input<typeof NewStore>>

export interface PinPickerProps {
    /** Its `lat` and `lng` are the pin. */
    readonly form: StoreForm
}

/** How an owner places the store's pin. It offers no search, geocoding or directions. */
export interface MapPort {
    readonly PinPicker: ComponentType<PinPickerProps>
}
