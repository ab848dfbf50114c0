import { NumberProperty, UuidProperty } from '../../common/validation';
import { MAX_PHOTO_WIDTH } from '../photo';

export class PhotoVariantParamsDto {
  @UuidProperty()
  photoKey!: string;

  @NumberProperty({ minimum: 1, maximum: MAX_PHOTO_WIDTH, maxDecimalPlaces: 0 })
  width!: number;
}
