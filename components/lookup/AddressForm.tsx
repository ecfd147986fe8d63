import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/lib/services/context';
import { addressSchema } from '@/lib/text/address';
import { useIsShort } from '@/lib/theme/hooks';

import { BlockIllustration } from './BlockIllustration';

const formSchema = z.object({ address: addressSchema });

type Props = {
  screenTitle: string;
  initialAddress: string;
  onSubmit: (address: string) => void;
  children: ReactNode;
};

export function AddressForm({
  screenTitle,
  initialAddress,
  onSubmit,
  children,
}: Props): ReactElement {
  const { getCurrentAddress } = useServices();
  const isShort = useIsShort();
  const { control, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { address: initialAddress },
  });
  const location = useMutation({
    mutationFn: () => getCurrentAddress(),
    onMutate: () => getValues('address'),
    onSuccess: (result, _variables, addressAtRequest) => {
      // A slow result does not replace what the user typed in the meantime.
      if (result.status !== 'found' || getValues('address') !== addressAtRequest) return;
      setValue('address', result.address, { shouldValidate: true });
    },
  });
  const submitForm = handleSubmit(({ address }) => onSubmit(address));

  return (
    <Screen
      header={<ScreenHeader title={screenTitle} />}
      footer={<Button label="Find my lot" icon={Search} onPress={submitForm} />}
    >
      <Column gap="xs">
        <Text role="heading" variant="figure">
          Where is the fence going?
        </Text>
        <Text color="textMuted">We’ll find your lot and the city’s rules.</Text>
      </Column>
      <FormField
        control={control}
        name="address"
        label="Address"
        placeholder="Street, city, state"
        hint={
          location.data?.status === 'found'
            ? 'Check the house number. Your location can be a door or two off.'
            : undefined
        }
        icon={MapPin}
        autoFocus={initialAddress === ''}
        autoComplete="street-address"
        textContentType="fullStreetAddress"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label="Use my location"
        variant="secondary"
        icon={LocateFixed}
        isBusy={location.isPending}
        onPress={location.mutate}
      />
      {location.data?.status === 'denied' && (
        <PermissionNotice
          title="Location is off for Cornerpost"
          message="Allow it, or type the address."
          canAskAgain={location.data.canAskAgain}
        />
      )}
      {(location.isError || location.data?.status === 'unavailable') && (
        <Notice
          tone="check"
          icon={LocateOff}
          title="Couldn’t find your address from here"
          message="Turn on precise location, or type the address."
          isAnnounced
        />
      )}
      {children}
      {!isShort && <BlockIllustration />}
    </Screen>
  );
}
