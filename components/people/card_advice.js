import ImportCardButton from './import_card_button';
import SendMyCard from './send_my_card';

/** The buttons that the advice for these `errors` names, each once. An entry may be null. */
export default function CardAdvice({ errors }) {
    const has = (...codes) => errors.some((error) => codes.includes(error?.code));
    return (
        <>
            {has('not_for_you', 'none_for_you') && <SendMyCard />}
            {has('is_card') && <ImportCardButton />}
        </>
    );
}
