import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMunicipalityName, useMunicipalityOptions } from '../../hooks/useMunicipalities';
import { useTheme } from '../../theme/Theme';
import { Chip } from '../ui/Chip';
import { OptionSheet } from '../ui/form/OptionSheet';

interface MunicipalityFilterProps {
  /** Null selects every municipality. */
  municipalityId: string | null;
  onChange: (municipalityId: string | null) => void;
}

export function MunicipalityFilter({
  municipalityId,
  onChange,
}: MunicipalityFilterProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const options = [{ value: null, label: t('common.allAreas') }, ...useMunicipalityOptions()];
  const label = useMunicipalityName(municipalityId) ?? t('common.allAreas');
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${t('common.area')}, ${label}`}
        icon={MapPin}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('common.area')}
          options={options}
          value={municipalityId}
          onChange={onChange}
          opensAtTop={!isLargeText}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
