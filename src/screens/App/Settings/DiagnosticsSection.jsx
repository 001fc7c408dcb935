import { faShareFromSquare } from '@fortawesome/free-solid-svg-icons/faShareFromSquare';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import Card from '@components/atoms/Card';
import Icon from '@components/atoms/Icon';
import SectionTitle from '@components/atoms/SectionTitle';
import ListRow from '@components/molecules/ListRow';
import Notice from '@components/molecules/Notice';
import { useAction } from '@hooks/useAction';
import { useStyles } from '@hooks/useStyles';
import { selectUnreadableRowCount } from '@store/selectors';
import { shareDiagnosticLog } from '@store/thunks';

import { createStyles } from './SettingsScreen.styles';

const DiagnosticsSection = () => {
  const { t } = useTranslation('settings');
  const styles = useStyles(createStyles);
  const runAction = useAction();
  const unreadableCount = useSelector(selectUnreadableRowCount);

  return (
    <View style={styles.section}>
      <SectionTitle>{t('diagnostics.label')}</SectionTitle>
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          title={t('diagnostics.unreadable', { count: unreadableCount })}
          message={t('diagnostics.unreadableHint')}
        />
      )}
      <Card>
        <ListRow
          title={t('diagnostics.share')}
          subtitle={t('diagnostics.hint')}
          leading={<Icon icon={faShareFromSquare} color="textMuted" size={18} />}
          onPress={() => runAction(shareDiagnosticLog())}
        />
      </Card>
    </View>
  );
};

export default DiagnosticsSection;
