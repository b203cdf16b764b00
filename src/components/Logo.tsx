import { brand } from '../config/brand';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function Logo() {
  return (
    <Row gap="sm" justify="center">
      <Icon name={brand.logo} />
      <Text variant="title" color="brand" role="heading">
        {brand.name}
      </Text>
    </Row>
  );
}
