import { useApp, useWords } from '../hooks/app_context';

/** The ways to send an identity's card. As text it tells a newcomer what to do with it. */
export default function useCardSharing() {
    const { identities, exports } = useApp();
    const { t } = useWords();
    const title = t('identities.card');
    const invitation = t('exchange.invitation', { app: t('home.title') });
    return {
        asText: (identity) =>
            exports.shareText(`${invitation}\n\n${identities.cardOf(identity)}`, title),
        asFile: (identity) => exports.shareFile(identities.cardFile(identity), title),
    };
}
