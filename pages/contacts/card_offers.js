import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useApp, useVault, useWords } from '../../components/hooks/app_context';
import ErrorText from '../../components/display/error_text';
import Label from '../../components/display/label';
import Note from '../../components/display/note';
import Section from '../../components/layout/section';
import { offerFor } from '../../services/people/cards.js';
import AlsoHeld from '../../components/people/also_held';
import CardErrors from '../../components/people/card_errors';
import CardReview from './card_review';
import CardsTaken from './cards_taken';

/** Whose Replace card is open. A card that another app hands over opens one screen above that. */
const replacedIdIn = ({ routes }) =>
    routes.slice(-2).find(({ params }) => params?.replacedId)?.params.replacedId;

/**
 * Offers the cards of one text in turn, and then says who was added. Opened from Recipients, it
 * ticks them in the audience of `tickFor`, but never one that replaces another key.
 */
export default function CardOffers({ reading }) {
    const app = useApp();
    const { t } = useWords();
    const navigation = useNavigation();
    const contacts = useVault('contacts');
    const tickFor = useRoute().params?.tickFor;
    const { offers, failures } = reading.found;
    const [index, setIndex] = useState(0);
    const [taken, setTaken] = useState([]);
    const [tickError, setTickError] = useState(null);
    // An offer follows the contacts, except while its own card is being added to them.
    const [accepting, setAccepting] = useState(null);
    const [replacedId, setReplacedId] = useState(() => replacedIdIn(navigation.getState()));
    const card = offers[index]?.card;
    const offer = accepting ?? (card && offerFor(card, contacts, replacedId));
    const isAllThereIs = offers.length === 1 && !reading.other?.text;

    function tick({ fingerprint }) {
        try {
            app[tickFor].audience.include(fingerprint);
        } catch (error) {
            setTickError(error);
        }
    }

    async function accept(replaced) {
        setAccepting(offer);
        const id = await app.contacts.accept(offer.card, replaced?.id).catch((error) => {
            setAccepting(null);
            throw error;
        });
        if (tickFor && !replaced) tick(offer.card);
        if (isAllThereIs && !tickFor && navigation.isFocused()) {
            const show = replacedId ? navigation.popTo : navigation.replace;
            show('ContactDetail', { id, isNew: !offer.existing });
        } else {
            setTaken([...taken, { ...offer, replaced }]);
            if (replaced) setReplacedId(null);
            setIndex(index + 1);
            setAccepting(null);
        }
    }

    function decline() {
        if (index === offers.length - 1 && !taken.length) reading.reset();
        else setIndex(index + 1);
    }

    if (!offer) {
        return (
            <CardsTaken offers={taken}>
                {tickFor && taken.some(({ replaced }) => replaced) && (
                    <Note tone="ink">{t('import.tickAgain')}</Note>
                )}
                <ErrorText error={tickError} />
                <AlsoHeld reading={reading} />
            </CardsTaken>
        );
    }
    return (
        <CardReview
            key={index}
            offer={offer}
            place={{ count: index + 1, total: offers.length }}
            onAccept={accept}
            onDecline={decline}
        >
            {failures.length > 0 && (
                <Section>
                    <Label>{t('import.unread', { count: failures.length })}</Label>
                    <CardErrors errors={failures} />
                </Section>
            )}
            <AlsoHeld reading={reading} />
        </CardReview>
    );
}
