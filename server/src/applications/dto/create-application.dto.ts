import { LIMITS } from '../../common/limits';
import { LinkProperty, TextProperty } from '../../common/validation';

export class CreateApplicationDto {
  @TextProperty({
    maxLength: LIMITS.displayNameLength,
    description: 'Becomes the display name on approval, or at once if the user has none',
  })
  name!: string;

  @LinkProperty({ maxItems: LIMITS.linksPerCreator })
  links!: string[];

  @TextProperty({ maxLength: LIMITS.pitchLength, multiline: true })
  pitch!: string;

  @TextProperty({ maxLength: LIMITS.areaFocusLength })
  areaFocus!: string;
}
