export { SettingsSwitch } from './SettingsSwitch';
