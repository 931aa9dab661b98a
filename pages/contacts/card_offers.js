import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../components/controls/button';
import { useApp, useWords } from '../../components/hooks/app_context';
import useClose from '../../components/hooks/use_close';
import ErrorText from '../../components/layout/error_text';
import Label from '../../components/layout/label';
import Page from '../../components/layout/page';
import Section from '../../components/layout/section';
import AlsoHeld from '../messages/also_held';
import CardBack from './card_back';
import CardReview from './card_review';

/** Offers the cards of one text in turn, and then says who was added. */
export default function CardOffers({ reading }) {
    const app = useApp();
    const { t, line } = useWords();
    const navigation = useNavigation();
    const close = useClose();
    const tickFor = useRoute().params?.tickFor;
    const { offers, failures } = reading.found;
    const [index, setIndex] = useState(0);
    const [taken, setTaken] = useState([]);
    const [tickError, setTickError] = useState(null);
    const offer = offers[index];
    const isAllThereIs = offers.length === 1 && !reading.other?.text;

    async function accept() {
        const id = await app.contacts.accept(offer.card);
        try {
            if (tickFor) app[tickFor].audience.include(offer.card.fingerprint);
        } catch (error) {
            setTickError(error);
        }
        if (isAllThereIs && !tickFor && navigation.isFocused()) {
            navigation.replace('ContactDetail', { id, isNew: !offer.existing });
        } else {
            setTaken([...taken, offer]);
            setIndex(index + 1);
        }
    }

    function decline() {
        if (index === offers.length - 1 && !taken.length) reading.reset();
        else setIndex(index + 1);
    }

    if (offer) {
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
                        <ErrorText inList error={failures[0]} />
                    </Section>
                )}
                <AlsoHeld reading={reading} />
            </CardReview>
        );
    }

    const done = <Button label={t('common.done')} onPress={close} />;
    return (
        <Page title={t('import.added')} footer={done}>
            <Label kind="title">{line(taken.map(({ card }) => card.name))}</Label>
            <ErrorText error={tickError} />
            <AlsoHeld reading={reading} />
            {taken.some(({ existing }) => !existing) && <CardBack />}
        </Page>
    );
}
