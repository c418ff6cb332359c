import { anonymousLabel } from '@founder-video/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, type IconName } from '@/components/ui';
import { pitchGradients } from '@/design/artwork';
import { cn } from '@/design/cn';

const CANVAS = { width: 340, height: 330 };

interface PitchCardProps {
  ground: keyof typeof pitchGradients;
  className: string;
}

function PitchCard({ ground, className, children }: PropsWithChildren<PitchCardProps>) {
  return (
    <View
      className={cn('absolute overflow-hidden rounded-sheet border border-white/20', className)}
    >
      <LinearGradient
        colors={pitchGradients[ground]}
        start={{ x: 0.8, y: 0 }}
        end={{ x: 0.3, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="items-center pt-[26%]">
        <View className="aspect-square w-[36%] rounded-full bg-white/25" />
        <View className="mt-2 aspect-[4/3] w-[74%] rounded-b-3xl rounded-t-[64px] bg-white/15" />
      </View>
      {children}
    </View>
  );
}

function Tag({ icon, label, className }: { icon: IconName; label: string; className: string }) {
  return (
    <View
      className={cn(
        'absolute flex-row items-center gap-1.5 rounded-full border border-line bg-card px-3 py-2',
        className,
      )}
    >
      <Icon name={icon} size={15} tone="accent" />
      <Text variant="detail" weight="semibold" allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}

/** A hand of pitch cards, scaled to whatever room the screen has left. */
export function WelcomeArt() {
  const [scale, setScale] = useState(0);
  return (
    <View
      aria-hidden
      className="min-h-40 flex-1 items-center justify-center"
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width / CANVAS.width, layout.height / CANVAS.height, 1.25))
      }
    >
      <View className="absolute" style={{ ...CANVAS, transform: [{ scale }] }}>
        <PitchCard
          ground="left"
          className="left-[22px] top-[52px] h-[228px] w-[132px] -rotate-[10deg]"
        />
        <PitchCard
          ground="right"
          className="right-[22px] top-[52px] h-[228px] w-[132px] rotate-[10deg]"
        />
        <PitchCard ground="middle" className="left-[82px] top-[10px] h-[306px] w-[176px]">
          <View className="absolute inset-x-3.5 bottom-3.5 gap-3">
            <View className="flex-row items-center gap-2.5">
              <View className="size-10 items-center justify-center rounded-full bg-accent pl-0.5">
                <Icon name="play" size={18} tone="onAccent" />
              </View>
              <View className="flex-1 gap-1.5">
                <View className="h-2.5 w-3/5 rounded-full bg-white" />
                <View className="h-1.5 rounded-full bg-white/50" />
              </View>
            </View>
            <View className="h-1 rounded-full bg-white/25">
              <View className="h-1 w-2/5 rounded-full bg-white" />
            </View>
          </View>
        </PitchCard>
        <Tag icon="eye-off-outline" label={anonymousLabel('DE')} className="left-0 top-[28px]" />
        <Tag icon="hand-left-outline" label="I'd fund this" className="right-0 top-[196px]" />
      </View>
    </View>
  );
}
