export { MaxFontScaleContext, Text } from './Text';
