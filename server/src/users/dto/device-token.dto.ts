import { LIMITS } from '../../common/limits';
import { TextProperty } from '../../common/validation';

const MAX_PLATFORM_LENGTH = 20;

export class DeviceTokenParamsDto {
  @TextProperty({ maxLength: LIMITS.deviceTokenLength })
  token!: string;
}

export class DeviceTokenDto {
  @TextProperty({ maxLength: MAX_PLATFORM_LENGTH, description: 'For example `ios` or `android`.' })
  platform!: string;
}
