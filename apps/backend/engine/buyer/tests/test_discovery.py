from engine.buyer.tests.helpers import get_effect_kinds, get_impact


def test_buyer_opens_the_call(dana):
    assert dana.last_turn.sentences[0] == "Hi, I'm Dana."


def test_question_is_answered_from_the_personas_life(dana):
    assert dana.say_line("Do you have any kids?").text == "It's me and my son, Theo. He's nine."


def test_follow_up_gets_the_detail(dana):
    dana.say_line("Do you have any kids?")
    assert dana.say_line("Tell me more.").text == "My mom stays with him while I work."


def test_topic_without_an_own_answer_gets_a_neutral_one(start_call):
    turn = start_call("ruth-lindqvist").say_line("Do you ever tow a trailer?")
    assert turn.text == "I don't plan on towing anything."


def test_relevant_question_uncovers_a_concern(worried_dana):
    assert worried_dana.last_turn.state.concerns["breakdown"].status == "disclosed"


def test_closed_question_uncovers_a_concern_too(dana):
    turn = dana.say_line("Do you drive in snow much?")
    assert turn.state.concerns["icy-roads"].status == "disclosed"


def test_general_question_gets_nothing_from_a_buyer_without_trust(marcus):
    assert marcus.say_line("What are your biggest concerns?").effects == ()


def test_insulted_buyer_discloses_nothing(marcus):
    marcus.say_line("You're an idiot.")
    turn = marcus.say_line("What do you need to tow?")
    assert turn.state.concerns["trailer"].status == "undisclosed"


def test_question_near_the_hidden_fact_gets_the_hint(dana):
    turn = dana.say_line("How soon do you need a car?")
    assert turn.text == "Sooner is better. I'm getting by until Friday, anyway."


def test_catching_the_hint_uncovers_the_hidden_fact(dana):
    dana.say_line("How soon do you need a car?")
    assert dana.say_line("What happens on Friday?").state.is_hidden_fact_found


def test_unrelated_questions_leave_the_hidden_fact_hidden(start_call):
    call = start_call("dana-okafor", "What do you do for work?", "Tell me more.", "Any pets?")
    assert not call.last_turn.state.is_hidden_fact_found


def test_using_the_hidden_fact_raises_the_price(dana):
    dana.say_line("How are you getting to work right now?")
    turn = dana.say_line("It's in stock, so you can hand the rental back before Friday.")
    assert get_impact(turn, "hidden_fact_used") == 73_000


def test_repeated_question_is_noticed(dana):
    dana.say_line("What do you do for work?")
    assert get_effect_kinds(dana.say_line("What do you do for work?")) == ["repeated_question"]


def test_budget_answer_does_not_give_the_budget(dana):
    turn = dana.say_line("What's your budget?")
    assert turn.text == "I was hoping to stay in the low twenties."


def test_small_talk_is_answered_in_character(dana):
    turn = dana.say_line("Hi Dana, how are you today?")
    assert turn.text == "A little tired, I just got off a twelve-hour shift."


def test_request_to_repeat_gets_the_same_words(worried_dana):
    previous_turn = worried_dana.last_turn
    assert worried_dana.say_line("Sorry, can you say that again?").text == previous_turn.text


def test_gibberish_gets_a_fallback(worried_dana):
    worried_dana.say_line("Hmm.")
    assert worried_dana.say_line("Blorp zag.").is_fallback
