import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LEGAL_DOCUMENT_IDS } from '../../domain/legal/legalDocuments';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

const ICONS = { terms: FileText, privacy: ShieldCheck };

/** `children` are further rows. */
export function LegalLinks({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      {LEGAL_DOCUMENT_IDS.map((documentId) => (
        <ListRow
          key={documentId}
          leading={<IconTile icon={ICONS[documentId]} color="onSurfaceVariant" />}
          title={t(`legal.${documentId}`)}
          onPress={() => navigation.navigate('LegalDocument', { documentId })}
        />
      ))}
      {children}
    </ListGroup>
  );
}
