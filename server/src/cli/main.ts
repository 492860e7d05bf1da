#!/usr/bin/env node
import { program } from 'commander'
import { version } from '../../../package.json'
import { addBackupCommand } from './backup'
import { addDemoCommand } from './demo'
import { addHolidayCommand } from './holiday'
import { addMoveToPostgresCommand } from './moveToPostgres'
import { addPublishUpdateCommand } from './publishUpdate'
import { addRateCommand } from './rate'
import { addServeCommand } from './serve'

program
    .name('part-time-staff')
    .description('Attendance, schedules and payroll for small Korean stores')
    .version(version)
addServeCommand(program)
addDemoCommand(program)
addHolidayCommand(program)
addRateCommand(program)
addBackupCommand(program)
addMoveToPostgresCommand(program)
addPublishUpdateCommand(program)

try {
    await program.parseAsync()
} catch (error) {
    program.error(error instanceof Error ? error.message : String(error))
}
