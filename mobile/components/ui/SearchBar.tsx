import { useState } from 'react';
import { View } from 'react-native';
import { cn } from '@/design/cn';
import { fieldBox } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchBarProps extends InputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBar({ label, className, ...input }: SearchBarProps) {
  const [focused, setFocused] = useState(false);
  return (
    <View className={cn(fieldBox({ focused }), 'rounded-full pl-4', className)}>
      <Icon name="search" size={18} tone="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="px-2.5"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear"
          variant="plain"
          tone="muted"
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}
