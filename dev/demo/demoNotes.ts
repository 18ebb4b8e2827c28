import type { Scenario } from '@cuemark/domain';
import type { DemoUserName } from './demoUsers';

export interface DemoNote {
  title: string;
  owner: DemoUserName;
  scenario: Scenario;
  isShared: boolean;
  clientName?: string;
  /** They take turns, in this order. */
  speakers: string[];
  turns: string[];
}

export const DEMO_NOTES: DemoNote[] = [
  {
    title: 'Viewing at Mill Lane',
    owner: 'priya',
    scenario: 'visit',
    isShared: true,
    clientName: 'Maya Chen',
    speakers: ['Priya', 'Maya'],
    turns: [
      'Thanks for coming, Maya. What matters most to you in the new house?',
      'We need three bedrooms and a garden, and it has to be near a good school.',
      'The primary school is five minutes from here. What is your budget?',
      'Our budget is up to four hundred and twenty thousand, and we prefer Riverside.',
      'I will send you the floor plan and the survey by Friday.',
      'Thank you. We decided to book a second viewing for next Tuesday.',
    ],
  },
  {
    title: 'Weekly sales meeting',
    owner: 'marcus',
    scenario: 'meeting',
    isShared: true,
    speakers: ['Marcus', 'Tom'],
    turns: [
      'The townhouse on Market Street has had only two viewings this month.',
      'Both buyers liked the study, but they said that the photos look too dark.',
      'We decided to keep the price and replace the photos first.',
      'I will book the photographer by Thursday.',
      'We also agreed to hold an open day at Quay View on Saturday.',
      'Priya will invite everyone who is looking for an apartment in Riverside.',
    ],
  },
  {
    title: 'Before my review',
    owner: 'priya',
    scenario: 'memo',
    isShared: false,
    speakers: ['Priya'],
    turns: [
      'My annual review is next week, and I would like to lead the Riverside team.',
      'I need to collect my sales figures by Monday.',
    ],
  },
];
