import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionRow } from '../../components/ActionRow';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import type { PersonInput } from '../../domain/person';
import type { FieldErrors } from '../../domain/validation';
import { SPACING } from '../../theme/tokens';
import { WeekdaysField } from './WeekdaysField';

const SWITCH_FIELDS = ['hideSetbacks', 'isFeedbackMuted'] as const;

interface PersonOptionsProps {
  input: PersonInput;
  errors: FieldErrors<PersonInput>;
  onChange: (changes: Partial<PersonInput>) => void;
}

/** The per-person options, collapsed at first. The section stays open while it has an error. */
export function PersonOptions({ input, errors, onChange }: PersonOptionsProps): ReactNode {
  const { t } = useTranslation();
  const [isToggledOpen, setIsToggledOpen] = useState(false);
  const hasError = errors.streakWeekdays !== undefined;
  const isExpanded = isToggledOpen || hasError;

  return (
    <RowGroup>
      <ActionRow
        title={t('personEdit.options.title')}
        detail={t('personEdit.options.detail')}
        aria-expanded={isExpanded}
        trailing={<Icon glyph={isExpanded ? CaretUpIcon : CaretDownIcon} size={20} />}
        onPress={() => setIsToggledOpen(!isExpanded || hasError)}
      />
      {isExpanded &&
        SWITCH_FIELDS.map((field) => (
          <SwitchRow
            key={field}
            title={t(`personEdit.options.${field}`)}
            detail={t(`personEdit.options.${field}Detail`)}
            value={input[field]}
            onChange={(value) => onChange({ [field]: value })}
          />
        ))}
      {isExpanded && (
        <View style={{ padding: SPACING.md }}>
          <WeekdaysField
            value={input.streakWeekdays}
            isInvalid={hasError}
            onChange={(streakWeekdays) => onChange({ streakWeekdays })}
          />
        </View>
      )}
    </RowGroup>
  );
}
