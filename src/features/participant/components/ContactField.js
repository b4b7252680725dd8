import { useWatch } from 'react-hook-form';
import TextField from '../../../components/form/TextField';
import IconButton from '../../../components/IconButton';

/** A phone or e-mail field with a button that passes its text to `onContact`. */
const ContactField = ({ buttonIcon, buttonLabel, onContact, ...fieldProps }) => {
  const text = useWatch({ name: fieldProps.name })?.trim();
  return (
    <TextField
      accessory={
        <IconButton
          icon={buttonIcon}
          color="accentText"
          label={buttonLabel}
          isDisabled={!text}
          onPress={() => onContact(text)}
        />
      }
      {...fieldProps}
    />
  );
};

export default ContactField;
