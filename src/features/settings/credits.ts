import { BANK_CREDIT } from '@/lib/sampler/bank-credit';

import { BSD_LICENCE, OPEN_FONT_LICENCE } from './licence-texts';

export interface Credit {
  name: string;
  summary: string;
  /** The copyright lines and the licence in full. */
  notice: string;
}

/** The bank's notice ends with the licence that most of the libraries share. */
const MIT_LICENCE = BANK_CREDIT.notice.slice(BANK_CREDIT.notice.indexOf('Permission is hereby granted'));

function font(name: string, use: string, copyright: string): Credit {
  return { name, summary: `${use} · SIL Open Font License`, notice: `${copyright}\n\n${OPEN_FONT_LICENCE}` };
}

function library(name: string, ...holders: string[]): Credit {
  return { name, summary: 'MIT License', notice: `${holders.map((holder) => `Copyright © ${holder}`).join('\n')}\n\n${MIT_LICENCE}` };
}

export const CREDITS: Record<string, Credit[]> = {
  'The band': [
    BANK_CREDIT,
    {
      name: 'Jazz Trio Database',
      summary: 'The band’s swing follows timings measured by Cheston and colleagues in recordings of piano trios.',
      notice: `Copyright © 2023, Huw Cheston\n\n${MIT_LICENCE}`,
    },
  ],
  Fonts: [
    font(
      'MuseJazz Text',
      'Handwritten chords',
      'Copyright © 2016, Torsten Hämmerle, Abraham Lee\nCopyright © 2016, Abraham Lee, with Reserved Font Name "MuseJazz"',
    ),
    font('Barlow Condensed', 'Clean chords', 'Copyright 2017 The Barlow Project Authors'),
    font('Leland', 'Music signs', 'Copyright © 2022, MuseScore BVBA, with Reserved Font Name "Leland"'),
  ],
  Libraries: [
    library('React and React Native', 'Meta Platforms, Inc. and affiliates'),
    library('React Native for Web', 'Nicolas Gallagher', 'Meta Platforms, Inc. and affiliates'),
    library('Expo', '2015-present 650 Industries, Inc.'),
    library('Tamagui', '2020 Nate Wienert'),
    library('Ionicons and Vector Icons', '2015-present Ionic', '2015 Joel Arvidsson', '2020 650 Industries'),
    library('Reanimated, Worklets, Gesture Handler and Screens', '2016, 2018 Software Mansion', '2024 nobody'),
    library('Safe Area Context', '2019 Th3rd Wave'),
    library('React Native SVG', '2015-2016 Horcrux'),
    library('FlashList', '2022-present Shopify Inc.'),
    library('Async Storage and NetInfo', '2015-present Facebook, Inc.'),
    library('axios', '2014-present Matt Zabriskie & Collaborators'),
    library('fflate', '2026 Arjun Barrett'),
    library('Valibot', 'Fabian Hiller'),
    { name: 'entities', summary: 'BSD 2-Clause License', notice: `Copyright © Felix Böhm\nAll rights reserved.\n\n${BSD_LICENCE}` },
  ],
};
