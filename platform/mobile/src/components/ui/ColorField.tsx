import { colorSchema, PALETTE, type PaletteName } from '@withal/common';
import Pipette from 'lucide-react-native/icons/pipette';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { ColorSwatch } from './ColorSwatch';
import { Text } from './Text';
import { TextField } from './TextField';

const PALETTE_NAMES = Object.keys(PALETTE) as PaletteName[];

type ColorFieldProps = {
  /** A palette colour, or the hex code as typed so far. */
  value: string;
  onChange: (color: string) => void;
  hasError: boolean;
};

export const ColorField = ({
  value,
  onChange,
  hasError,
}: ColorFieldProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isCustom, setIsCustom] = useState(() =>
    PALETTE_NAMES.every((name) => PALETTE[name] !== value),
  );
  const customColor = isCustom ? colorSchema.safeParse(value).data : undefined;

  const selectPaletteColor = (name: PaletteName): void => {
    setIsCustom(false);
    onChange(PALETTE[name]);
  };

  return (
    <View className="gap-1.5">
      <Text variant="label">{t('common.color.label')}</Text>
      <View role="radiogroup" className="-mx-1 flex-row flex-wrap gap-x-[3px]">
        {PALETTE_NAMES.map((name) => (
          <ColorSwatch
            key={name}
            label={t(`common.color.names.${name}`)}
            color={PALETTE[name]}
            isSelected={!isCustom && PALETTE[name] === value}
            onPress={() => selectPaletteColor(name)}
          />
        ))}
        <ColorSwatch
          label={t('common.color.custom')}
          color={customColor ?? colors.muted}
          icon={Pipette}
          isSelected={isCustom}
          onPress={() => setIsCustom(true)}
        />
      </View>
      {isCustom && (
        <TextField
          label={t('common.color.hex')}
          value={value}
          onChangeText={onChange}
          error={hasError ? t('validation.invalidColor') : undefined}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
    </View>
  );
};
