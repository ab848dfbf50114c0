import { describe, expect, it } from 'vitest';
import type { PlanOverrides } from '../factories/plan';
import { createUser } from '../factories/user';
import { setUpPlanFixture } from './support/plan-fixture';

const fixture = setUpPlanFixture();

async function searchPlanIds(searchQuery: string): Promise<string[]> {
  return (await fixture.listPlans({ searchQuery })).map((plan) => plan.id);
}

describe('searchQuery', () => {
  it.each<[string, PlanOverrides]>([
    ['paella', { title: 'Paella workshop' }],
    ['horchata', { body: 'The best horchata in town.' }],
    ['sunscreen', { recommendation: 'Take sunscreen.' }],
    ['rialto', { venueName: 'Teatre Rialto' }],
    ['cadis 10', { address: 'Carrer de Cadis, 10' }],
    ['eixample', { area: 'l-eixample' }],
    ['Russafa', { area: 'l-eixample' }],
    ['ruzafa', { area: 'l-eixample' }],
    ['pae work', { title: 'Paella workshop' }],
    ['  workshop   PAELLA ', { title: 'Paella workshop' }],
    ['mascleta', { title: 'MASCLETÀ' }],
    ['MÚSICA', { title: 'Musica al carrer' }],
    ['mu\u0301sica', { title: 'Música al carrer' }],
    ['ninos', { title: 'Taller para niños' }],
    ['albufera', { title: "Barca per l'Albufera" }],
    ['l’albufera', { title: "Barca per l'Albufera" }],
    ["d'Albufera", { title: 'Albufera by boat', address: 'El Palmar' }],
    ["children's", { title: 'Children’s theatre' }],
    ['instal·lació', { title: 'Instal·lació sonora' }],
    ['installacio', { title: 'Instal·lació sonora' }],
    ['instal.lació', { title: 'Instal·lació sonora' }],
    ['malva rosa', { title: 'Platja de la Malva-rosa' }],
    ['¿"paella"?', { title: 'Paella workshop' }],
    ['!paella & (workshop:* | <-> \\', { title: 'Paella workshop' }],
  ])('finds %j in %j', async (searchQuery, content) => {
    const plan = await fixture.createPlan(content);
    await fixture.createPlan();

    expect(await searchPlanIds(searchQuery)).toEqual([plan.id]);
  });

  it.each([
    'paella sushi',
    'paella | sushi',
    'ella',
    '%',
    '_',
    "'",
    '@',
    ':*',
    '🥘',
    "'; DROP TABLE plans; --",
  ])('finds nothing for %j', async (searchQuery) => {
    await fixture.createPlan({ title: 'Paella workshop' });

    expect(await searchPlanIds(searchQuery)).toEqual([]);
  });

  it('is ignored when blank', async () => {
    const plan = await fixture.createPlan();

    expect(await searchPlanIds('  ')).toEqual([plan.id]);
  });

  it("combines a word of the plan with a word of its creator's name", async () => {
    const creator = await createUser(fixture.testApp.app, {
      role: 'creator',
      displayName: 'Núria Soler',
    });
    const plan = await fixture.createPlan({ title: 'Paella', creatorId: creator.id });
    await fixture.createPlan({ title: 'Sushi', creatorId: creator.id });
    await fixture.createPlan({ title: 'Paella' });

    expect(await searchPlanIds('paella nuria')).toEqual([plan.id]);
  });

  it("follows a change of the creator's name", async () => {
    const { app, api } = fixture.testApp;
    const creator = await createUser(app, { role: 'creator', displayName: 'Núria' });
    const plan = await fixture.createPlan({ creatorId: creator.id });

    await api.patch('/me').set(creator.headers).send({ displayName: 'Empar' }).expect(200);

    expect(await searchPlanIds('empar')).toEqual([plan.id]);
    expect(await searchPlanIds('nuria')).toEqual([]);
  });

  it('finds a plan whose body has a word longer than a PostgreSQL lexeme', async () => {
    const plan = await fixture.createPlan({ body: `${'x'.repeat(4096)} horchata` });

    expect(await searchPlanIds('xxx horchata')).toEqual([plan.id]);
  });
});
