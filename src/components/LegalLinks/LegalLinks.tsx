import { useNavigation } from '@react-navigation/native';
import { Button } from '../Button';
import { Stack } from '../Stack';

export function LegalLinks() {
  const navigation = useNavigation();
  return (
    <Stack direction="row" justify="center" gap="sm" wrap>
      <Button
        variant="text"
        size="small"
        label="Terms of use"
        onPress={() => navigation.navigate('Legal', { page: 'terms' })}
      />
      <Button
        variant="text"
        size="small"
        label="Privacy policy"
        onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
      />
    </Stack>
  );
}
