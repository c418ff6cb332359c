import type { Pitch } from '@founder-video/contract';
import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSectionScroll } from '@/hooks/useSectionScroll';
import { PitchHero } from './PitchHero';
import type { ProfileHeading } from './ProfileIntro';
import { ProfileTopBar, TOP_BAR_HEIGHT, type TopBarAction } from './ProfileTopBar';
import type { ProfileSection } from './profileSections';
import { Section, type AskAbout } from './Section';
import { SECTION_BAR_HEIGHT, SectionBar } from './SectionBar';

// Scrolling redraws the body at each new section, and none of the sections changes by it.
const StillSection = memo(Section);

interface ProfileBodyProps {
  heading: ProfileHeading;
  pitch: Pitch;
  intro: ReactNode;
  sections: ProfileSection[];
  onAsk?: AskAbout;
  /** Follows the last section. */
  ending?: ReactNode;
  /** A profile that fills the screen draws its own top bar, over the pitch. */
  topBar?: { actions: TopBarAction[]; topInset: number };
}

/** A profile drawn from plain content. It knows nothing of the server or of who is looking. */
export function ProfileBody({
  heading,
  pitch,
  intro,
  sections,
  onAsk,
  ending,
  topBar,
}: ProfileBodyProps) {
  const titles = sections.map(({ title }) => title);
  const topInset = topBar?.topInset ?? 0;
  const scroll = useSectionScroll(titles, topBar ? topInset + TOP_BAR_HEIGHT : 0);
  const bar = titles.length > 0 && (
    <SectionBar sections={titles} chosen={scroll.section} onChoose={scroll.jumpTo} />
  );

  return (
    <View className="flex-1">
      {/* First, so that a screen reader and the Tab key meet it first. */}
      <View pointerEvents="box-none" className="absolute inset-x-0 top-0 z-10">
        {topBar && (
          <ProfileTopBar title={heading.name} isOverVideo={!scroll.isPastHero} {...topBar} />
        )}
        {scroll.isBarPinned && bar}
      </View>
      <ScrollView
        ref={scroll.scrollRef}
        testID="profile"
        tabIndex={0}
        onScroll={scroll.onScroll}
        scrollEventThrottle={16}
        contentContainerClassName="pb-6"
      >
        <View onLayout={scroll.measure('hero')}>
          <PitchHero
            name={heading.name}
            pitch={pitch}
            captions={heading.captions}
            topInset={topInset}
          />
        </View>
        <View onLayout={scroll.measure('intro')}>{intro}</View>
        {bar && <View style={{ height: SECTION_BAR_HEIGHT }}>{!scroll.isBarPinned && bar}</View>}
        {sections.map((section) => (
          <View key={section.title} onLayout={scroll.measure(section.title)}>
            <StillSection {...section} onAsk={onAsk} />
          </View>
        ))}
        {ending}
      </ScrollView>
    </View>
  );
}
