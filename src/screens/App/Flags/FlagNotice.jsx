import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faReply } from '@fortawesome/free-solid-svg-icons/faReply';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Notice from '@components/molecules/Notice';
import { EMPTY_MESSAGE } from '@domain/conversation';
import { findQuestionError } from '@domain/question';
import { useAction } from '@hooks/useAction';
import MessageBubble from '@screens/App/Questions/MessageBubble';
import MessageComposer from '@screens/App/Questions/MessageComposer';
import { useMessageDraft } from '@screens/App/Questions/useMessageDraft';
import { DRAFT_IDS, selectInstall } from '@store/selectors';
import { replyToFlag } from '@store/thunks';

const FLAG_TONES = { return: 'error', advice: 'warning' };

const findReplyError = (text) => (text ? findQuestionError(text) : { code: 'reply_empty' });

/**
 * A reviewer's comment, with the technician's replies and a way to add one. `registerUnsentReply`
 * is from `useUnsavedGuard`.
 */
const FlagNotice = ({ installId, flag, registerUnsentReply }) => {
  const { t } = useTranslation('review');
  const runAction = useAction();
  const canReply = useSelector((state) => selectInstall(state, installId).isOpen);
  const draft = useMessageDraft({ installId, draftId: DRAFT_IDS.flagReply(flag.id) });
  const [isReplying, setIsReplying] = useState(draft.hasContent);
  const hasUnsentReply = canReply && draft.hasContent;
  const discardReply = useEffectEvent(draft.discard);
  useEffect(
    () => (hasUnsentReply ? registerUnsentReply(() => discardReply()) : undefined),
    [hasUnsentReply, registerUnsentReply],
  );

  const replyAction = {
    icon: faReply,
    label: t('reply.action'),
    onPress: () => setIsReplying(true),
  };

  const handleSubmit = async ({ text }) => {
    const isSaved = await runAction(replyToFlag({ installId, flag, text }));
    if (isSaved) setIsReplying(false);
    return isSaved;
  };

  return (
    <>
      <Notice
        tone={FLAG_TONES[flag.kind]}
        icon={faFlag}
        title={t(`survey:flag.${flag.kind}`)}
        message={flag.comment}
        action={canReply && !isReplying && replyAction}
      />
      {flag.messages.map((message) => (
        <MessageBubble
          key={message.id}
          installId={installId}
          message={{ ...EMPTY_MESSAGE, ...message }}
          caption={message.isUnsent ? t('reply.unsent') : t('reply.sent')}
        />
      ))}
      {canReply && isReplying && (
        <MessageComposer
          autoFocus
          draft={draft}
          label={t('reply.field')}
          placeholder={t('reply.field')}
          sendLabel={t('reply.send')}
          findError={findReplyError}
          onSubmit={handleSubmit}
        />
      )}
    </>
  );
};

export default FlagNotice;
