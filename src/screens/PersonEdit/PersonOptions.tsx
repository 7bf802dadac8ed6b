import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { BOOLEAN_OPTIONS, type OptionsInput } from '../../domain/personOptions';
import type { FieldErrors } from '../../domain/validation';
import { OptionCell } from './OptionCell';
import { TokenField } from './TokenField';
import { useOptionsSummary } from './useOptionsSummary';
import { WeekdaysField } from './WeekdaysField';

interface PersonOptionsProps {
  input: OptionsInput;
  errors: FieldErrors<OptionsInput>;
  onChange: (changes: Partial<OptionsInput>) => void;
}

/** The per-person options, collapsed at first. The section stays open while it has an error. */
export function PersonOptions({ input, errors, onChange }: PersonOptionsProps): ReactNode {
  const { t } = useTranslation();
  const summary = useOptionsSummary(input);
  const [isToggledOpen, setIsToggledOpen] = useState(false);
  const hasError = errors.streakWeekdays !== undefined || errors.tokenEmoji !== undefined;
  const isExpanded = isToggledOpen || hasError;

  return (
    <RowGroup>
      <ActionRow
        title={t('personEdit.options.title')}
        detail={summary ?? t('personEdit.options.detail')}
        aria-expanded={isExpanded}
        trailing={<Icon glyph={isExpanded ? CaretUpIcon : CaretDownIcon} size={20} />}
        onPress={() => setIsToggledOpen(!isExpanded || hasError)}
      />
      {isExpanded &&
        BOOLEAN_OPTIONS.map((option) => (
          <SwitchRow
            key={option}
            title={t(`personEdit.options.${option}`)}
            detail={t(`personEdit.options.${option}Detail`)}
            value={input[option]}
            onChange={(value) => onChange({ [option]: value })}
          />
        ))}
      {isExpanded && (
        <OptionCell>
          <WeekdaysField
            label={t('personEdit.options.streakWeekdays')}
            value={input.streakWeekdays}
            isInvalid={errors.streakWeekdays !== undefined}
            onChange={(streakWeekdays) => onChange({ streakWeekdays })}
          />
        </OptionCell>
      )}
      {isExpanded && (
        <OptionCell>
          <TokenField
            label={t('personEdit.options.tokenEmoji')}
            value={input.tokenEmoji}
            onChange={(tokenEmoji) => onChange({ tokenEmoji })}
          />
        </OptionCell>
      )}
    </RowGroup>
  );
}
