import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { WEEKDAYS } from '../../domain/localDay';
import type { Person } from '../../domain/person';
import {
  BOOLEAN_OPTIONS,
  type BooleanOption,
  type OptionsInput,
  type SharedOptionsInput,
} from '../../domain/personOptions';
import type { FieldErrors } from '../../domain/validation';
import { MixedOption } from './MixedOption';
import { OptionCell } from './OptionCell';
import { TokenField } from './TokenField';
import { WeekdaysField } from './WeekdaysField';

type FieldOption = Exclude<keyof OptionsInput, BooleanOption>;

/** The values with which a field opens when the people differ and "Change" is chosen. */
const DEFAULT_VALUES: Pick<OptionsInput, FieldOption> = {
  streakWeekdays: [...WEEKDAYS],
  tokenEmoji: '',
};

interface SharedOptionsProps {
  people: Person[];
  /** An option is undefined here if `people` differ in it. */
  initialInput: SharedOptionsInput;
  input: SharedOptionsInput;
  errors: FieldErrors<SharedOptionsInput>;
  onChange: (changes: SharedOptionsInput) => void;
}

export function SharedOptions({
  people,
  initialInput,
  input,
  errors,
  onChange,
}: SharedOptionsProps): ReactNode {
  const { t } = useTranslation();

  function renderBooleanOption(option: BooleanOption): ReactNode {
    const title = t(`personEdit.options.${option}`);
    const value = input[option];
    if (initialInput[option] !== undefined) {
      return (
        <SwitchRow
          key={option}
          title={title}
          detail={t(`personEdit.options.${option}Detail`)}
          value={value === true}
          onChange={(isOn) => onChange({ [option]: isOn })}
        />
      );
    }
    const enabledCount = people.filter((person) => person[option]).length;
    const chosenValue = value ? 'on' : 'off';
    return (
      <MixedOption
        key={option}
        title={title}
        detail={t('peopleOptions.partlyOn', { enabledCount, personCount: people.length })}
        choices={['off', 'on']}
        value={value === undefined ? 'keep' : chosenValue}
        onChange={(choice) =>
          onChange({ [option]: choice === 'keep' ? undefined : choice === 'on' })
        }
      />
    );
  }

  function getFieldLabel(option: FieldOption): string {
    const isMixed = initialInput[option] === undefined;
    return t(isMixed ? `peopleOptions.newValue.${option}` : `personEdit.options.${option}`);
  }

  function renderFieldOption(option: FieldOption, field: ReactNode): ReactNode {
    if (initialInput[option] !== undefined) return <OptionCell>{field}</OptionCell>;
    const changedValue = input[option] ?? DEFAULT_VALUES[option];
    return (
      <MixedOption
        title={t(`personEdit.options.${option}`)}
        detail={t('peopleOptions.differs')}
        choices={['change']}
        value={input[option] === undefined ? 'keep' : 'change'}
        onChange={(choice) => onChange({ [option]: choice === 'keep' ? undefined : changedValue })}
      >
        {field}
      </MixedOption>
    );
  }

  return (
    <RowGroup>
      {BOOLEAN_OPTIONS.map(renderBooleanOption)}
      {renderFieldOption(
        'streakWeekdays',
        input.streakWeekdays !== undefined && (
          <WeekdaysField
            label={getFieldLabel('streakWeekdays')}
            value={input.streakWeekdays}
            isInvalid={errors.streakWeekdays !== undefined}
            onChange={(streakWeekdays) => onChange({ streakWeekdays })}
          />
        ),
      )}
      {renderFieldOption(
        'tokenEmoji',
        input.tokenEmoji !== undefined && (
          <TokenField
            label={getFieldLabel('tokenEmoji')}
            value={input.tokenEmoji}
            onChange={(tokenEmoji) => onChange({ tokenEmoji })}
          />
        ),
      )}
    </RowGroup>
  );
}
