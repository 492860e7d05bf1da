import type { StepTable } from './step'

export const paySteps: StepTable = {}
