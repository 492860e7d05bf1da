#!/usr/bin/env node
import { program } from 'commander'
import { version } from '../../../package.json'
import { addBackupCommand } from './backup'
import { addMoveToPostgresCommand } from './moveToPostgres'
import { addServeCommand } from './serve'

program
    .name('part-time-staff')
    .description('Attendance, schedules and payroll for small Korean stores')
    .version(version)
addServeCommand(program)
addBackupCommand(program)
addMoveToPostgresCommand(program)

try {
    await program.parseAsync()
} catch (error) {
    program.error(error instanceof Error ? error.message : String(error))
}
