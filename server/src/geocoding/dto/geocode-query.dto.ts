import { LIMITS } from '../../common/limits';
import { TextProperty } from '../../common/validation';

export class GeocodeQueryDto {
  @TextProperty({ maxLength: LIMITS.addressLength, multiline: true })
  query!: string;
}
