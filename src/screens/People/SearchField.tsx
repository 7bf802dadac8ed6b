import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorMessage } from '../../components/ErrorMessage';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { TextInput } from '../../components/TextInput';
import { NAME_RULE } from '../../domain/person';
import { validateText } from '../../domain/text';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/tokens';

interface SearchFieldProps {
  value: string;
  autoFocus: boolean;
  onChange: (value: string) => void;
}

export function SearchField({ value, autoFocus, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const isTooLong = validateText(value, NAME_RULE) === 'tooLong';
  return (
    <View style={styles.container}>
      <View style={styles.field}>
        <TextInput
          label={t('people.search.label')}
          placeholder={t('people.search.label')}
          value={value}
          onChangeText={onChange}
          isInvalid={isTooLong}
          autoFocus={autoFocus}
          autoCorrect={false}
          returnKeyType="search"
          style={[styles.input, value !== '' && styles.clearableInput]}
        />
        <View style={styles.icon}>
          <Icon glyph={MagnifyingGlassIcon} color="textSecondary" size={20} />
        </View>
        {value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon={XIcon}
              label={t('people.search.clear')}
              onPress={() => onChange('')}
            />
          </View>
        )}
      </View>
      {isTooLong && (
        <ErrorMessage message={t('form.tooLong', { maxLength: NAME_RULE.maxLength })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.xs },
  field: { justifyContent: 'center' },
  input: { minHeight: MIN_TARGET_SIZE, paddingLeft: MIN_TARGET_SIZE },
  clearableInput: { paddingRight: MIN_TARGET_SIZE },
  icon: { position: 'absolute', left: SPACING.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
