import FormField from './FormField';

/** The name and brand fields of a product or item form. */
export default function NameFields({ control, autoFocus = false }) {
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Name"
        placeholder="What it is, like peanut butter"
        autoCapitalize="words"
        autoFocus={autoFocus}
      />
      <FormField
        control={control}
        name="brand"
        label="Brand"
        placeholder="Optional"
        autoCapitalize="words"
      />
    </>
  );
}
