export { BackupSwitch } from './BackupSwitch';
