import { dayOf, MINUTE, type Day, type Instant } from '@staff/core/time/seoul'
import { useEffect, useState } from 'react'
import { useConnection } from './connection'

/** The server's time, updated this often. */
export function useNow(interval: number): Instant {
    const [deviceTime, setDeviceTime] = useState(() => Date.now())
    useEffect(() => {
        const timer = setInterval(() => {
            setDeviceTime(Date.now())
        }, interval)
        return () => {
            clearInterval(timer)
        }
    }, [interval])
    return deviceTime + useConnection((state) => state.clockSkew)
}

export const useToday = (): Day => dayOf(useNow(MINUTE))
